// The widget's fixed text is in targets/widget, because it shows before the app has ever run.
export const widgetStrings = {
  formatByline: (name: string, age: string | null) => (age ? `${name} · ${age}` : name),
};

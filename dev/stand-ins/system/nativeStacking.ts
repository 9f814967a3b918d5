/**
 * Removes the `z-index: 0` through which react-native-web makes every View a stacking context. On
 * the phone, a plain View is none, so its descendants are sorted by `zIndex` with its siblings.
 */
export function installNativeStacking(): void {
  const { sheet } = document.getElementById('react-native-stylesheet') as HTMLStyleElement;
  const viewRule = [...sheet!.cssRules]
    .filter((rule) => rule instanceof CSSStyleRule)
    .find(({ style }) => style.zIndex === '0' && style.flexDirection === 'column');
  if (!viewRule) throw new Error('react-native-stylesheet has no base rule for View');
  viewRule.style.removeProperty('z-index');
}

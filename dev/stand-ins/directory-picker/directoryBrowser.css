.directory-entries {
  min-height: 50vh;
  margin: 0;
  padding: 0 16px;
  list-style: none;

  &:empty::before {
    content: 'Folder is Empty';
    display: block;
    padding-top: 20vh;
    color: var(--system-secondary-label);
    text-align: center;
  }

  li > * {
    display: flex;
    align-items: center;
    gap: 12px;
    width: 100%;
    min-height: 48px;
    border-bottom: 0.5px solid var(--system-separator);
    font-size: 15px;
    text-align: left;
    overflow-wrap: anywhere;
  }

  span {
    color: var(--system-secondary-label);
  }

  svg {
    flex: none;
  }
}

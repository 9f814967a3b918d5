.control-panel-tab {
  position: fixed;
  top: 38%;
  right: 0;
  width: 10px;
  height: 56px;
  padding: 0;
  border: 0;
  border-radius: 6px 0 0 6px;
  background: var(--system-secondary-label);
  opacity: 0.45;
  cursor: pointer;

  &:hover {
    opacity: 1;
  }
}

.control-group {
  margin: 0 16px 20px;

  h3 {
    margin: 0 16px 6px;
    color: var(--system-secondary-label);
    font-size: 13px;
    font-weight: 500;
  }

  > div {
    padding: 0 16px;
    border-radius: 10px;
    background: var(--system-surface);
  }

  .control {
    display: flex;
    align-items: center;
    justify-content: space-between;
    gap: 12px;
    width: 100%;
    min-height: 44px;
    font-size: 15px;
    text-align: left;

    &:not(:first-child) {
      border-top: 0.5px solid var(--system-separator);
    }
  }

  .control-error {
    margin: 0 0 8px;
    color: var(--system-red);
    font-size: 13px;
  }
}

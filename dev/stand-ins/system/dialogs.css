.system-alert,
.system-sheet {
  box-sizing: border-box;
  padding: 0;
  border: 0;
  outline: 0;
  background: var(--system-background);
  color: var(--system-label);
  font-size: 15px;

  &::backdrop {
    background: #0000004d;
  }

  :where(button, a) {
    min-height: 44px;
    padding: 0;
    border: 0;
    background: none;
    color: var(--system-blue);
    font-size: 17px;
    text-decoration: none;
    cursor: pointer;
  }

  :where(button:disabled) {
    opacity: 0.4;
  }

  h2 {
    margin: 0;
    font-size: 17px;
    font-weight: 600;
  }
}

.system-alert {
  width: 270px;
  background: light-dark(#f2f2f7, #333336);
  border-radius: 14px;
  text-align: center;
  overflow-wrap: anywhere;

  h2 {
    margin: 20px 16px 4px;
  }

  p {
    margin: 0 16px 20px;
    font-size: 13px;
    white-space: pre-line;
  }

  footer {
    display: flex;
    border-top: 0.5px solid var(--system-separator);
  }

  button {
    flex: 1;
  }

  button + button {
    border-left: 0.5px solid var(--system-separator);
    font-weight: 600;
  }

  .destructive {
    color: var(--system-red);
  }
}

.system-sheet {
  width: 100%;
  max-width: 560px;
  max-height: 90%;
  margin-bottom: 0;
  padding-bottom: env(safe-area-inset-bottom);
  border-radius: 12px 12px 0 0;

  > header {
    position: sticky;
    top: 0;
    z-index: 1;
    display: flex;
    align-items: center;
    justify-content: space-between;
    padding: 6px 16px;
    background: inherit;
  }
}

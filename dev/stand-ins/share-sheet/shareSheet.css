.shared-files {
  margin: 0 16px 16px;
  padding: 0 0 0 12px;
  border-radius: 10px;
  background: var(--system-surface);

  li {
    display: grid;
    grid-template-columns: 44px 1fr auto 44px;
    align-items: center;
    gap: 10px;
    padding: 8px 0;
  }

  li + li {
    border-top: 0.5px solid var(--system-separator);
  }

  img {
    width: 44px;
    height: 44px;
    object-fit: contain;
  }

  a {
    display: flex;
    align-items: center;
    font-size: 15px;
    overflow-wrap: anywhere;
  }

  small {
    color: var(--system-secondary-label);
  }
}

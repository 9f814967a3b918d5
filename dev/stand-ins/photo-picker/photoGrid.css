.system-sheet > .photo-picker-header {
  display: grid;
  grid-template-columns: 1fr auto 1fr;
  justify-items: start;

  h2 + button {
    justify-self: end;
    min-width: 44px;
    font-weight: 600;
  }
}

.photo-picker-grid {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(110px, 1fr));
  gap: 2px;

  button {
    position: relative;
    aspect-ratio: 1;
    color: white;
    font-size: 12px;
  }

  img {
    position: absolute;
    inset: 0;
    width: 100%;
    height: 100%;
    object-fit: cover;
  }

  [aria-checked='true'] img {
    opacity: 0.75;
  }

  small,
  b {
    position: absolute;
    bottom: 6px;
    border-radius: 12px;
    font-size: inherit;
    line-height: 21px;
  }

  small {
    left: 6px;
    padding: 0 7px;
    background: #000000a6;
  }

  b {
    right: 6px;
    min-width: 15px;
    padding: 0 3px;
    border: 1.5px solid white;
    background: #0068d6;
  }
}

.photo-picker-footer {
  position: sticky;
  bottom: 0;
  display: flex;
  justify-content: space-between;
  padding: 4px 16px;
  background: inherit;
  /* Covers the photos that scroll through the sheet's bottom padding. */
  box-shadow: 0 40px var(--system-background);

  label {
    color: var(--system-blue);
    font-size: 17px;
    line-height: 44px;
    cursor: pointer;
  }

  input {
    width: 1px;
    opacity: 0;
  }
}

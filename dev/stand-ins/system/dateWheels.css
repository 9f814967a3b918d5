.date-wheels {
  position: relative;
  display: flex;
  height: 216px;
  font-size: 21px;
  line-height: 36px;

  &::before {
    content: '';
    position: absolute;
    inset: 90px 0;
    border-radius: 8px;
    background: var(--system-fill);
  }

  [role='listbox'] {
    padding: 90px 18px;
    overflow-y: scroll;
    outline: none;
    scroll-snap-type: y mandatory;
    mask-image: linear-gradient(transparent, #0007 41%, #000 42% 58%, #0007 59%, transparent);
  }

  [role='option'] {
    scroll-snap-align: center;
    cursor: pointer;
  }
}

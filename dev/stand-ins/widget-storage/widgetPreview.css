/* Follows the layout of targets/widget/DrawingWidgetView.swift. */

.widget-previews {
  display: grid;
  gap: 12px;
  padding-bottom: 12px;

  p {
    margin: 0;
    color: var(--system-secondary-label);
    font-size: 13px;
  }

  .widget-preview {
    display: flex;
    flex-direction: column;
    gap: 8px;
    box-sizing: border-box;
    width: min(338px, 100%);
    min-width: 0;
    height: 158px;
    padding: 14px;
    border-radius: 22px;
    background: #f7f1e8;
    box-shadow: 0 0 0 0.5px var(--system-separator);
    color: #33475b;
    font-size: 17px;

    @media (prefers-color-scheme: dark) {
      background: #1c1f24;
      color: #e8eaed;
    }
  }

  .image {
    position: relative;
    flex: 1;
    align-self: stretch;
  }

  img {
    position: absolute;
    inset: 0;
    max-width: 100%;
    max-height: 100%;
    margin: auto;
    border-radius: 4px;
    box-shadow: 0 1px 4px rgb(0 0 0 / 20%);
  }

  .text {
    display: grid;
    gap: 2px;
    align-self: center;
  }

  strong {
    display: -webkit-box;
    overflow: hidden;
    font-weight: 600;
    -webkit-box-orient: vertical;
    -webkit-line-clamp: 1;
  }

  small {
    font-size: 13px;
    opacity: 0.85;
  }

  .empty {
    display: grid;
    justify-items: center;
    gap: 8px;
    margin: auto;
    font-weight: 600;
  }

  .small {
    width: 158px;

    strong {
      font-size: 13px;
    }
  }

  .medium {
    flex-direction: row;
    gap: 14px;

    .text {
      width: 124px;
      text-align: left;
    }

    strong {
      -webkit-line-clamp: 3;
    }
  }

  .large {
    height: 354px;
  }

  .small small,
  .large .date {
    display: none;
  }
}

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
    position: relative;
    display: flex;
    flex-direction: column;
    overflow: hidden;
    box-sizing: border-box;
    width: min(338px, 100%);
    min-width: 0;
    height: 158px;
    padding: 0;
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
    overflow: hidden;
  }

  img {
    position: absolute;
    inset: 0;
    width: 100%;
    height: 100%;
    object-fit: contain;
    filter: drop-shadow(0 0 4px rgb(0 0 0 / 25%));
  }

  .backdrop {
    object-fit: cover;
    filter: blur(16px);
    scale: 1.3;
  }

  .text {
    display: grid;
    gap: 2px;
    align-self: center;
    padding: 12px;
  }

  strong {
    display: -webkit-box;
    overflow: hidden;
    font-weight: 600;
    -webkit-box-orient: vertical;
    -webkit-line-clamp: 1;
  }

  small {
    font-size: 12px;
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

    .text {
      position: absolute;
      bottom: 5px;
      max-width: 110px;
      padding: 2px 8px;
      border-radius: 999px;
      background: inherit;
      font-size: 11px;
    }
  }

  .medium {
    flex-direction: row;

    .text {
      width: 104px;
      text-align: left;
    }

    strong {
      font-size: 15px;
      -webkit-line-clamp: 3;
    }
  }

  .large {
    height: 354px;
  }

  .small small,
  .small .untitled,
  .large .date {
    display: none;
  }
}

<!doctype html>
<html lang="%LANG_ISO_CODE%">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <title>%WEB_TITLE%</title>
    <meta name="description" content="Keeps your work small enough to finish." />
    <meta name="theme-color" content="#ffffff" media="(prefers-color-scheme: light)" />
    <meta name="theme-color" content="#262626" media="(prefers-color-scheme: dark)" />
    <link rel="manifest" href="/manifest.json" />
    <link rel="apple-touch-icon" href="/icon-192.png" />
    <style>
      /* The theme's page and text colours. The app sets `color-scheme` once it knows the user's choice. */
      html {
        color-scheme: light dark;
        background-color: light-dark(#fafafa, #1a1a1a);
        overscroll-behavior-y: none;
      }
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        margin: 0;
        overflow: hidden;
      }
      #root {
        display: flex;
      }
      /* React Native's defaults, in a layer so that any style overrules them. */
      @layer {
        .view,
        .text {
          box-sizing: border-box;
          border: 0 solid;
        }
        .view {
          display: flex;
          flex-direction: column;
          flex-shrink: 0;
          align-content: flex-start;
          align-items: stretch;
          min-width: 0;
          min-height: 0;
        }
        .text {
          text-align: start;
          white-space: pre-wrap;
          overflow-wrap: break-word;
        }
        button {
          margin: 0;
          padding: 0;
          background: none;
        }
      }
      [data-touchable] {
        -webkit-user-select: none;
        user-select: none;
        touch-action: manipulation;
      }
      [data-touchable]:not([aria-disabled]) {
        cursor: pointer;
      }
      @media (hover: hover) {
        [data-touchable]:not([aria-disabled]):hover {
          background-image: linear-gradient(#8080801a, #8080801a);
        }
      }
      [data-touchable]:not([aria-disabled]):active {
        background-image: linear-gradient(#80808040, #80808040);
      }
      /* Drawn inside the control, where no card can clip it. A text field marks its own focus. */
      :where(:focus-visible:not(input, textarea)) {
        outline: 2px solid light-dark(#0a0a0a, #ffffff);
        outline-offset: -2px;
      }
    </style>
  </head>
  <body>
    <noscript>Fourmost needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>

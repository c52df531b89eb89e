<!doctype html>
<html lang="%LANG_ISO_CODE%">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="color-scheme" content="light dark" />
    <link rel="manifest" href="/manifest.webmanifest" />
    <link rel="apple-touch-icon" href="/icon-192.png" />
    <title>%WEB_TITLE%</title>
    <style>
      :root {
        --focus: #0b6785;
        background: #f5f7f8;
      }
      @media (prefers-color-scheme: dark) {
        :root {
          --focus: #7ccbe6;
          background: #11171b;
        }
      }
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
        -webkit-font-smoothing: antialiased;
      }
      #root {
        display: flex;
        flex: 1;
      }
      textarea {
        field-sizing: content;
      }
      :focus-visible {
        outline: 2px solid var(--focus);
        outline-offset: 1px;
      }
      :is(input, textarea, select):focus-visible {
        outline-offset: -1px;
      }
    </style>
  </head>
  <body>
    <noscript>Active JavaScript en su navegador para usar Treile.</noscript>
    <div id="root"></div>
  </body>
</html>

<!doctype html>
<html lang="%LANG_ISO_CODE%">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <title>%WEB_TITLE%</title>
    <meta
      name="description"
      content="Shared tasks, chores and events for a family and its village, with all that whoever picks up a job needs to know."
    />
    <meta name="color-scheme" content="light dark" />
    <link rel="manifest" href="/manifest.json" />
    <link rel="apple-touch-icon" href="/icons/192.png" />
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        margin: 0;
        overflow: hidden;
        background: #f5f5f7;
      }
      #root {
        display: flex;
      }
      noscript {
        display: block;
        padding: 24px;
        font-family: system-ui, sans-serif;
      }
      @media (prefers-color-scheme: dark) {
        body {
          background: #0e1213;
        }
      }
    </style>
  </head>
  <body>
    <noscript>Porchnote needs JavaScript. Turn it on for this site, then reload.</noscript>
    <div id="root"></div>
  </body>
</html>

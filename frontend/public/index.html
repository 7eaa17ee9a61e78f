<!doctype html>
<html lang="%LANG_ISO_CODE%">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="theme-color" content="#F5F3EE" media="(prefers-color-scheme: light)" />
    <meta name="theme-color" content="#0F1115" media="(prefers-color-scheme: dark)" />
    <title>%WEB_TITLE%</title>
    <link rel="manifest" href="/manifest.json" />
    <link rel="apple-touch-icon" href="/icons/180.png" />
    <style>
      html,
      body,
      #root {
        height: 100%;
        /* A pull at the top of a list must not reload the app. */
        overscroll-behavior-y: none;
        /* Two quick taps on a stepper must not zoom the page. */
        touch-action: manipulation;
      }
      html {
        background: #f5f3ee;
      }
      @media (prefers-color-scheme: dark) {
        html {
          background: #0f1115;
        }
      }
      body {
        overflow: hidden;
      }
      #root {
        display: flex;
      }
      svg {
        /* Otherwise every label of the plan is laid out again at each step of a zoom. */
        text-rendering: geometricPrecision;
      }
    </style>
  </head>
  <body>
    <noscript>This app needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>

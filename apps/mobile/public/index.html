<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <title>%WEB_TITLE%</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      html {
        background: #050508;
        color: #e2e8f0;
        color-scheme: dark;
        scrollbar-width: thin;
      }
      body {
        overflow: hidden;
      }
      #root {
        display: flex;
      }
      svg {
        flex-shrink: 0;
      }
      /* A field scrolled clear of the keyboard brings its label and its error with it. */
      input,
      textarea {
        scroll-margin: 32px 0;
      }
      /* A new screen's heading takes the focus only for screen readers. */
      h1:focus {
        outline: none;
      }
    </style>
  </head>
  <body>
    <noscript>This app needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>

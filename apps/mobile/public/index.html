<!doctype html>
<html lang="ko">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <link rel="manifest" href="/manifest.webmanifest" />
    <link rel="apple-touch-icon" href="/icons/touch.png" />
    <title>%WEB_TITLE%</title>
    <style id="expo-reset">
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
        background: #f8f2ea;
        word-break: keep-all;
      }
      #root {
        display: flex;
      }
      /* A covered screen keeps its size. A list with none measures its rows as empty, and comes
         back blank or at its top. */
      [aria-hidden='true'][style*='display: none'] {
        display: flex !important;
        visibility: hidden;
      }
      input {
        text-overflow: ellipsis;
      }
      textarea:not([rows]),
      textarea[rows='1'] {
        field-sizing: content;
      }
      :focus-visible {
        outline: 3px solid #4b8f84;
        outline-offset: 1px;
      }
      h1:focus-visible {
        outline: none;
      }
      @media (prefers-color-scheme: dark) {
        body {
          background: #121c22;
        }
      }
    </style>
  </head>
  <body>
    <noscript>이 앱에는 JavaScript가 필요해요. This app needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>

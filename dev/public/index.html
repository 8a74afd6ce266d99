<!doctype html>
<html lang="en-GB">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, maximum-scale=1" />
    <title>Wheeltrack preview</title>
    <style>
      @font-face {
        font-family: Nunito-Regular;
        src: url(/fonts/Nunito-Regular.ttf);
      }
      @font-face {
        font-family: Nunito-Bold;
        src: url(/fonts/Nunito-Bold.ttf);
      }
      @font-face {
        font-family: Nunito-ExtraBold;
        src: url(/fonts/Nunito-ExtraBold.ttf);
      }
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
        overflow: hidden;
        background: black;
      }
      #root {
        display: flex;
        user-select: none;
      }
      input,
      textarea {
        outline: none;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
    <script src="/app.js"></script>
  </body>
</html>

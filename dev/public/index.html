<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Runeside preview</title>
    <link rel="icon" href="data:," />
    <style>
      [hidden] {
        display: none !important;
      }
      body {
        margin: 0;
        display: flex;
        flex-direction: column;
        align-items: center;
        gap: 8px;
        background: #050403;
        color: #b8a48a;
        font:
          13px system-ui,
          sans-serif;
      }
      aside {
        display: flex;
        flex-wrap: wrap;
        align-items: center;
        justify-content: center;
        gap: 8px;
        padding-top: 8px;
      }
      aside button,
      #permission-page button {
        padding: 4px 10px;
        border: 1px solid #42382e;
        border-radius: 12px;
        background: #241e18;
        color: #f4ebd9;
        font: inherit;
        cursor: pointer;
      }
      #data-notice {
        color: #f2c14e;
      }
      #phone {
        position: relative;
        flex: none;
        width: 412px;
        height: 860px;
        overflow: clip;
        outline: 1px solid #42382e;
        background:
          radial-gradient(circle at 22% 30%, #c9b27a 0 9%, transparent 24%),
          radial-gradient(circle at 75% 70%, #4f6fa8 0 14%, transparent 30%),
          linear-gradient(135deg, #5f8a2c, #34501a);
      }
      /* A phone has neither scroll bars that take space nor a focus ring on a field. */
      #phone * {
        scrollbar-width: none;
      }
      #phone input,
      #phone textarea {
        outline: none;
      }
      #root,
      #permission-page {
        position: absolute;
        inset: 0;
        display: flex;
      }
      #permission-page {
        flex-direction: column;
        align-items: center;
        justify-content: center;
        gap: 12px;
        background: #202124;
      }
      .floating-window {
        position: absolute;
        display: flex;
        overflow: clip;
        user-select: none;
      }
    </style>
  </head>
  <body>
    <aside>
      <strong id="data-notice"></strong>
      <button id="toggle-app"></button>
      <button id="rotate">Rotate</button>
      <button id="toggle-network"></button>
      <button id="revoke-permission">Revoke permission</button>
    </aside>
    <div id="phone">
      <div id="root"></div>
      <div id="windows"></div>
      <div id="permission-page" hidden>
        Android settings: Display over other apps
        <button id="grant-permission">Allow and return</button>
        <button id="deny-permission">Return without allowing</button>
      </div>
    </div>
    <aside id="notification" hidden>
      <span id="notification-title"></span>
      <button id="notification-stop"></button>
    </aside>
  </body>
</html>

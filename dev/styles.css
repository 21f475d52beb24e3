@font-face {
  font-family: MaterialDesignIcons;
  src: url(/preview/fonts/MaterialDesignIcons.ttf);
}
@font-face {
  font-family: Figtree-Regular;
  src: url(/preview/fonts/Figtree-Regular.ttf);
}
@font-face {
  font-family: Figtree-Bold;
  src: url(/preview/fonts/Figtree-Bold.ttf);
}
@font-face {
  font-family: Fraunces-SemiBold;
  src: url(/preview/fonts/Fraunces-SemiBold.ttf);
}

html,
body,
#root {
  height: 100%;
  margin: 0;
}
body {
  overflow: hidden;
}
#root {
  display: flex;
}
#root * {
  scrollbar-width: none;
}

.workbench {
  flex: 1;
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 48px;
  background: #dcd7ce;
  color: #1c2623;
  font: 16px Figtree-Regular;
}
.workbench iframe {
  width: 390px;
  height: min(844px, 100vh - 48px);
  border: 10px solid #12302a;
  border-radius: 36px;
  background: #f6f2ea;
}
.workbench form {
  display: grid;
  gap: 10px;
  width: 360px;
  max-height: 100vh;
  overflow: auto;
}
.workbench h1 {
  margin: 0;
  font: 32px Fraunces-SemiBold;
}
.workbench p {
  margin: 0;
}
.workbench label,
.button-row {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 8px;
}
.workbench select,
.workbench input {
  box-sizing: border-box;
  width: 220px;
  padding: 7px;
  border: 1px solid #8c8272;
  border-radius: 10px;
  background: #fff;
  font: inherit;
}
.button-row button {
  flex: 1;
  min-height: 48px;
  border: 0;
  border-radius: 12px;
  background: #e7f2ee;
  color: #0b5a4e;
  font: 15px Figtree-Bold;
  cursor: pointer;
}

.reminder-tray {
  position: fixed;
  inset: 8px 8px auto;
  z-index: 1;
  display: grid;
  gap: 8px;
}
.reminder-tray section {
  padding: 14px;
  border-radius: 20px;
  background: #fff;
  color: #1c2623;
  box-shadow: 0 6px 24px #0005;
  font: 16px Figtree-Regular;
}
.reminder-tray p {
  margin: 2px 0 10px;
}

@font-face {
  font-family: Inter-Regular;
  src: url('../assets/fonts/Inter-Regular.otf');
}
@font-face {
  font-family: Inter-Medium;
  src: url('../assets/fonts/Inter-Medium.otf');
}
@font-face {
  font-family: Inter-SemiBold;
  src: url('../assets/fonts/Inter-SemiBold.otf');
}
@font-face {
  font-family: Inter-Bold;
  src: url('../assets/fonts/Inter-Bold.otf');
}
@font-face {
  font-family: Lucide;
  src: url('../node_modules/@react-native-vector-icons/lucide/fonts/Lucide.ttf');
}

html,
body,
#root {
  height: 100%;
  margin: 0;
}

#root {
  display: flex;
}

/* A phone has no scroll bars, and dragging selects no text. */
.phone,
.phone * {
  scrollbar-width: none;
}

.phone {
  position: relative;
  display: flex;
  flex: 1;
  min-width: 0;
  overflow: hidden;
  user-select: none;
}

.system-bar {
  position: absolute;
  color: #ffffff;
  mix-blend-mode: difference;
  pointer-events: none;
}

.system-bar.clock {
  top: 0;
  left: 42px;
  display: flex;
  align-items: center;
  font: 15px Inter-SemiBold;
}

.system-bar.home {
  bottom: 8px;
  left: calc(50% - 67px);
  width: 134px;
  height: 5px;
  border-radius: 3px;
  background: currentColor;
}

.shell {
  display: flex;
  flex: 1;
  align-items: center;
  justify-content: center;
  gap: 40px;
  background: #e4e8f0;
  color: #0e1526;
  font: 14px/19px Inter-Regular;
}

.shell iframe {
  flex: none;
  width: 390px;
  height: min(844px, 100vh - 40px);
  border: 8px solid #0e1526;
  border-radius: 52px;
}

.shell aside {
  display: grid;
  gap: 6px;
  width: 260px;
  max-height: 100vh;
  overflow-y: auto;
}

.shell h2 {
  margin: 12px 0 2px;
  font: 15px Inter-SemiBold;
}

.shell button,
.shell aside a {
  padding: 8px 12px;
  border: 0;
  border-radius: 12px;
  background: #ffffff;
  color: inherit;
  font: inherit;
  text-align: left;
  text-decoration: none;
  cursor: pointer;
}

.shell small {
  display: block;
  color: #5a6478;
}

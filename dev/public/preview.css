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
  flex: 1;
}

.pdf-viewer {
  flex: 1 1 0;
  overflow-y: auto;
}

.pdf-viewer canvas {
  display: block;
  width: 100%;
  margin-bottom: 10px;
}

.video-player {
  flex: 1 1 0;
  width: 100%;
  min-height: 0;
  background: black;
}

.date-time-picker {
  padding: 14px;
  border: 1px solid gray;
  border-radius: 14px;
  background: transparent;
  font: 16px system-ui;
}

.share-sheet {
  box-sizing: border-box;
  width: 100%;
  max-width: 826px;
  max-height: 100%;
  margin-bottom: 0;
  padding: 16px;
  border: 0;
  border-radius: 20px 20px 0 0;
  font: 15px system-ui;
  white-space: pre-wrap;
}

.share-sheet iframe {
  display: block;
  width: 794px;
  height: 900px;
  border: 0;
  background: white;
  color-scheme: light;
}

.share-sheet a,
.share-sheet button {
  display: inline-block;
  margin: 12px 12px 0 0;
  padding: 12px 16px;
  font: inherit;
}

/* A covered screen keeps its layout on a phone. Without one, a list loses its scroll position. */
div[aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}

/* A phone detaches an inactive tab. The navigator's web version only stacks it behind. */
div[style*='z-index: -1'] {
  visibility: hidden;
}

/* A phone applies `thumbColor` in both states. react-native-web paints a checked thumb teal. */
div:has(+ input[role='switch']:checked) {
  background-color: white !important;
}

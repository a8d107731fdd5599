@font-face {
  font-family: Inter-Regular;
  src: url('../../../assets/fonts/Inter-Regular.ttf');
}

@font-face {
  font-family: Inter-SemiBold;
  src: url('../../../assets/fonts/Inter-SemiBold.ttf');
}

@font-face {
  font-family: Inter-Bold;
  src: url('../../../assets/fonts/Inter-Bold.ttf');
}

@font-face {
  font-family: Ionicons;
  src: url('@react-native-vector-icons/ionicons/fonts/Ionicons.ttf');
}

html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: hidden;
}

html {
  background: #0f111a;
  color-scheme: dark;
  /* Phones draw no permanent scroll bars. */
  scrollbar-width: none;
}

* {
  scrollbar-width: inherit;
}

#root {
  display: flex;
}

#root:has(> .phone-frame) {
  background: radial-gradient(circle at 50% 30%, #1b1a2e, #06070b 70%);
}

.phone-frame {
  width: 390px;
  height: min(844px, 100% - 32px);
  margin: auto;
  border: 0;
  border-radius: 24px;
  box-shadow:
    0 0 0 6px #000,
    0 0 0 7px #34364a,
    0 32px 80px #000;
}

#root > pre {
  margin: 24px;
  white-space: pre-wrap;
}

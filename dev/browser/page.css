@font-face {
  font-family: Poppins-Regular;
  src: url('/Poppins-Regular.ttf');
}
@font-face {
  font-family: Poppins-Medium;
  src: url('/Poppins-Medium.ttf');
}
@font-face {
  font-family: Poppins-SemiBold;
  src: url('/Poppins-SemiBold.ttf');
}
@font-face {
  font-family: Poppins-Bold;
  src: url('/Poppins-Bold.ttf');
}

html,
body,
#app {
  height: 100%;
  margin: 0;
}

#app {
  display: flex;
  flex-direction: column;
  overflow: clip;
  background: #081041;
  /* A drag on a phone never selects text. */
  user-select: none;
}

.refusal {
  margin: auto 24px;
  color: #fff;
  font: 16px/1.5 Poppins-Regular;
  overflow-wrap: anywhere;
  user-select: text;
}

@font-face {
  font-family: Figtree-Regular;
  src: url('../assets/fonts/Figtree-Regular.ttf');
}
@font-face {
  font-family: Figtree-Medium;
  src: url('../assets/fonts/Figtree-Medium.ttf');
}
@font-face {
  font-family: Figtree-SemiBold;
  src: url('../assets/fonts/Figtree-SemiBold.ttf');
}
@font-face {
  font-family: Figtree-Bold;
  src: url('../assets/fonts/Figtree-Bold.ttf');
}
@font-face {
  font-family: BricolageGrotesque-Bold;
  src: url('../assets/fonts/BricolageGrotesque-Bold.ttf');
}
@font-face {
  font-family: MaterialDesignIcons;
  font-display: block;
  src: url('@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf');
}

html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: hidden;
}

#root {
  display: flex;
  -webkit-font-smoothing: antialiased;
}

* {
  scrollbar-color: #8d849766 transparent;
  scrollbar-width: thin;
}

/* Inset, because cards and lists clip whatever lies outside a control. */
:focus-visible {
  outline-offset: -2px;
}

[role='dialog']:focus {
  outline: none;
}

/* Text fields show focus with their own outline or caret. */
input:focus,
textarea:focus {
  outline: none;
}

textarea[data-autogrow] {
  field-sizing: content;
}

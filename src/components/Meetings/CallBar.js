function CallBar() {
  return null;
}

export default CallBar;

function ChannelListPane() {
  return null;
}

export default ChannelListPane;

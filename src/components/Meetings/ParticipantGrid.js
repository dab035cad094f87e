import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useMeetingStore } from '../../stores/meeting';
import { useViewer } from '../../stores/session';
import { chooseGridSize } from '../../utils/meetings';
import { translate } from '../../utils/translation';
import ParticipantTile from './ParticipantTile';

const styles = StyleSheet.create({
  grid: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    marginHorizontal: 12,
    marginTop: 4,
  },
  cell: { padding: 4 },
});

/** Returns the props of each ParticipantTile: the others in join order, then this device. */
function listTiles(state, viewer) {
  const { meeting, participantId, peers, speakingIds } = state;
  const otherTiles = (meeting?.participants ?? [])
    .filter(({ id }) => id !== participantId)
    .map(({ id, profile, microphoneOn, cameraOn }) => ({
      id,
      profile,
      microphoneOn,
      isConnecting: !peers[id]?.isConnected,
      isSpeaking: microphoneOn && speakingIds.includes(id),
      videoTrack: cameraOn && peers[id]?.isConnected && peers[id].videoTrack,
    }));
  const ownTile = {
    id: 'own',
    isOwn: true,
    profile: viewer,
    microphoneOn: state.microphoneOn,
    isSpeaking: state.microphoneOn && speakingIds.includes(participantId),
    videoTrack: state.videoTrack,
    isMirrored: state.isMirrored,
    hint: meeting && otherTiles.length === 0 && translate('meetings.waiting'),
    onFlipCamera:
      state.canFlipCamera && (() => state.call.localMedia.flipCamera()),
  };
  return [...otherTiles, ownTile];
}

/** Fills its space with one tile per participant. */
function ParticipantGrid() {
  const [size, setSize] = useState({ width: 0, height: 0 });
  const tiles = listTiles(useMeetingStore(), useViewer());
  const { columnCount, rowCount } = chooseGridSize(tiles.length, size);
  const cellSize = {
    width: Math.floor(size.width / columnCount),
    height: Math.floor(size.height / rowCount),
  };

  return (
    <View
      style={styles.grid}
      onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}
    >
      {tiles.map(({ id, ...tileProps }) => (
        <View key={id} style={[styles.cell, cellSize]}>
          <ParticipantTile
            side={Math.min(cellSize.width, cellSize.height)}
            {...tileProps}
          />
        </View>
      ))}
    </View>
  );
}

export default ParticipantGrid;

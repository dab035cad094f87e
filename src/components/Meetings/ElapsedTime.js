import { useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import { formatDuration } from '../../utils/meetings';
import ThemedText from '../Display/ThemedText';

const styles = StyleSheet.create({ time: { fontVariant: ['tabular-nums'] } });

/** A meeting's running time. The other props go to ThemedText. */
function ElapsedTime({ startedAt, ...props }) {
  const [now, setNow] = useState(Date.now);

  useEffect(() => {
    const timer = setInterval(() => setNow(Date.now()), 1000);
    return () => clearInterval(timer);
  }, []);

  // The device's clock may be behind the server's.
  const elapsedMs = Math.max(0, now - Date.parse(startedAt));
  return (
    <ThemedText style={styles.time} {...props}>
      {formatDuration(Math.floor(elapsedMs / 1000))}
    </ThemedText>
  );
}

export default ElapsedTime;

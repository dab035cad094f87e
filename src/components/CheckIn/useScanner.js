import { useRef, useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useServices } from '../../context/servicesContext';
import { scanTicket, undoAdmission } from '../../realtime/scanning';
import { showErrorSnackbar, showSnackbar } from '../../stores/overlays';
import { translate } from '../../utils/translation';

// The camera reports a code for as long as it is in view. After this gap it counts as a new scan.
const REPEAT_GAP_MS = 3000;

/** Runs scans in order, and holds the latest result as `scan`. */
export function useScanner(conventionId) {
  const { scanner } = useServices();
  const [scan, setScan] = useState(null);
  const readTimesByCodeRef = useRef(new Map());
  const lastScanRef = useRef(Promise.resolve());

  function showResult(newScan) {
    setScan(newScan);
    scanner?.signalResult(newScan.result === 'admitted');
    AccessibilityInfo.announceForAccessibility(
      translate(`checkIn.results.${newScan.result}.title`)
    );
  }

  function submitCode(code) {
    lastScanRef.current = lastScanRef.current
      .then(() => {
        // The previous guest's result must not stay on screen while this one is decided.
        setScan({ result: 'checking' });
        return scanTicket(conventionId, code);
      })
      .then(showResult, (error) => {
        setScan(null);
        showErrorSnackbar(error);
      });
  }

  function submitCameraCode(code) {
    const lastReadTime = readTimesByCodeRef.current.get(code) ?? 0;
    readTimesByCodeRef.current.set(code, Date.now());
    if (Date.now() - lastReadTime > REPEAT_GAP_MS) {
      submitCode(code);
    }
  }

  function undoScan() {
    setScan(null);
    undoAdmission(conventionId, scan.attendee).then(
      () => showSnackbar(translate('checkIn.undone')),
      showErrorSnackbar
    );
  }

  return {
    scan,
    submitCode,
    submitCameraCode,
    undoScan,
    dismissScan: () => setScan(null),
  };
}

import { createContext, useContext, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Modal, Portal } from 'react-native-paper';
import { StaleTheme } from '../../atoms/StaleTheme';
import useStyles from './styles';

const SetOverlayCountContext = createContext(null);

/** Draws overlays above `children`, and hides those from screen readers while one is open. */
export function OverlayHost({ children }) {
  const styles = useStyles();
  const [overlayCount, setOverlayCount] = useState(0);
  return (
    <SetOverlayCountContext value={setOverlayCount}>
      <Portal.Host>
        <View aria-hidden={overlayCount > 0} collapsable={false} style={styles.content}>
          {children}
        </View>
      </Portal.Host>
    </SetOverlayCountContext>
  );
}

/** A modal layer. Its children render outside the navigator, so they cannot use its hooks. */
export function Overlay({ isVisible, ...modalProps }) {
  const { t } = useTranslation();
  const setOverlayCount = useContext(SetOverlayCountContext);
  useEffect(() => {
    if (!isVisible) return undefined;
    setOverlayCount((count) => count + 1);
    return () => setOverlayCount((count) => count - 1);
  }, [isVisible, setOverlayCount]);

  return (
    <Portal>
      <StaleTheme isStale={false}>
        <Modal
          visible={isVisible}
          overlayAccessibilityLabel={t('common.dismiss')}
          {...modalProps}
        />
      </StaleTheme>
    </Portal>
  );
}

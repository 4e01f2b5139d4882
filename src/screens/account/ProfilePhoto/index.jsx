import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { deletePhoto } from '../../../api/account';
import { Avatar, Card, ConfirmDialog, Icon, ListRow, Sheet, Touchable } from '../../../components';
import { useAccount } from '../../../hooks';
import { useRuntime } from '../../../runtime/RuntimeContext';
import { useTheme } from '../../../theme';
import { PhotoErrorDialog } from './PhotoErrorDialog';
import { UploadProgress } from './UploadProgress';
import { usePhotoChange } from './usePhotoChange';
import useStyles from './styles';

const AVATAR_SIZE = 96;

export function ProfilePhoto() {
  const styles = useStyles();
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { api, session } = useRuntime();
  const { displayName, photoUrl } = useAccount();
  const change = usePhotoChange();
  const [overlay, setOverlay] = useState(null);
  const closeOverlay = () => setOverlay(null);

  function choosePhoto() {
    closeOverlay();
    change.choosePhoto();
  }

  return (
    <View>
      <Touchable
        aria-label={t('photo.change')}
        disabled={change.isBusy}
        onPress={() => setOverlay('menu')}
      >
        <Avatar isOnHeader name={displayName} photoUrl={photoUrl} size={AVATAR_SIZE} />
        {!change.uploadingUri && (
          <View style={styles.badge}>
            {change.isBusy ? (
              <ActivityIndicator color={colors.onHeader} />
            ) : (
              <Icon name="camera" size={16} color="onHeader" />
            )}
          </View>
        )}
      </Touchable>
      {change.uploadingUri && (
        <UploadProgress uri={change.uploadingUri} progress={change.progress} size={AVATAR_SIZE} />
      )}

      <Sheet isVisible={overlay === 'menu'} title={t('photo.title')} onDismiss={closeOverlay}>
        <Card isList>
          <ListRow
            icon="images-outline"
            title={t('photo.choose')}
            subtitle={t('photo.chooseHint')}
            onPress={choosePhoto}
          />
          {photoUrl !== null && (
            <ListRow
              hasDivider
              icon="trash-outline"
              tone="error"
              title={t('photo.remove')}
              onPress={() => setOverlay('removal')}
            />
          )}
        </Card>
      </Sheet>
      {overlay === 'removal' && (
        <ConfirmDialog
          icon="trash-outline"
          title={t('photo.removeTitle')}
          message={t('photo.removeMessage')}
          actionLabel={t('common.remove')}
          onConfirm={async () => session.setAccount(await deletePhoto(api))}
          onDismiss={closeOverlay}
        />
      )}
      <PhotoErrorDialog change={change} />
    </View>
  );
}

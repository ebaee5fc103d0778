import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import ActionButton from '../../components/common/ActionButton';
import {spacing} from '../../components/common/theme';
import DarkHeader from '../../components/photos/DarkHeader';
import DarkLayout from '../../components/photos/DarkLayout';
import {useIsLandscape} from '../../components/common/useIsLandscape';
import type {CapturedPhoto} from '../../models/photo';
import PhotoPager from './PhotoPager';

interface PhotoReviewProps {
  photo: CapturedPhoto;
  onRetake(): void;
  /** The buttons that save the photo. */
  children: ReactNode;
}

const PhotoReview = ({photo, onRetake, children}: PhotoReviewProps) => {
  const {t} = useTranslation();
  const {goBack} = useNavigation();
  const isLandscape = useIsLandscape();
  const header = (
    <DarkHeader title={t('photos.review.title')} onClose={goBack}>
      <ActionButton
        variant="text"
        icon="camera-retake-outline"
        label={t('photos.review.retake')}
        onPress={onRetake}
      />
    </DarkHeader>
  );

  return (
    <DarkLayout isRow={isLandscape}>
      {!isLandscape && header}
      <PhotoPager photos={[photo]} />
      <View style={isLandscape && styles.sidePanel}>
        {isLandscape && header}
        <View style={styles.actions}>{children}</View>
      </View>
    </DarkLayout>
  );
};

const styles = StyleSheet.create({
  sidePanel: {width: 320, justifyContent: 'space-between'},
  actions: {padding: spacing.lg, gap: spacing.sm},
});

export default PhotoReview;

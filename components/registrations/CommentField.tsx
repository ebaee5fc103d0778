import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {LIMITS} from '../../models/limits';
import {countCharacters, normalizeText} from '../../models/userText';
import TextField, {type TextFieldProps} from '../common/TextField';
import {spacing} from '../common/theme';
import {useFormatter} from '../common/useFormatter';

/** The counter appears from this length. */
const COUNTER_MIN_LENGTH = 0.9 * LIMITS.commentMaxLength;

type CommentFieldProps = Partial<TextFieldProps> & {value: string};

/** Has no `maxLength`, which would silently cut pasted or dictated text. */
const CommentField = ({errorMessage, ...props}: CommentFieldProps) => {
  const {t} = useTranslation();
  const formatter = useFormatter();
  const length = countCharacters(normalizeText(props.value));
  const lengths = {
    length: formatter.formatNumber(length),
    max: formatter.formatNumber(LIMITS.commentMaxLength),
  };

  return (
    <TextField
      multiline
      label={t('registrations.form.comment')}
      hint={
        length >= COUNTER_MIN_LENGTH
          ? t('registrations.form.commentLength', lengths)
          : undefined
      }
      errorMessage={
        length > LIMITS.commentMaxLength
          ? t('registrations.form.commentError', lengths)
          : errorMessage
      }
      contentStyle={styles.content}
      {...props}
    />
  );
};

const styles = StyleSheet.create({
  // A margin in place of padding keeps scrolled text clear of the label.
  content: {
    minHeight: 56,
    maxHeight: 160,
    marginTop: spacing.md,
    marginBottom: spacing.sm,
    paddingTop: spacing.xs,
    paddingBottom: 0,
  },
});

export default CommentField;

import type {ComponentProps} from 'react';
import {StyleSheet, View} from 'react-native';
import {TextInput} from 'react-native-paper';
import SecondaryText from './SecondaryText';
import {radius, spacing, useAppTheme} from './theme';
import {useErrorAnnouncement} from './useErrorAnnouncement';

export type TextFieldProps = Omit<
  ComponentProps<typeof TextInput>,
  'label' | 'error'
> & {
  label: string;
  errorMessage?: string;
  hint?: string;
};

const TextField = ({
  label,
  errorMessage,
  hint,
  style,
  ...inputProps
}: TextFieldProps) => {
  const {colors} = useAppTheme();
  useErrorAnnouncement(errorMessage);

  return (
    <View>
      <TextInput
        mode="outlined"
        label={label}
        accessibilityLabel={label}
        accessibilityHint={errorMessage}
        error={!!errorMessage}
        outlineStyle={styles.outline}
        style={[{backgroundColor: colors.card}, style]}
        {...inputProps}
      />
      {errorMessage ? (
        <SecondaryText
          role="alert"
          style={[styles.helper, {color: colors.error}]}>
          {errorMessage}
        </SecondaryText>
      ) : (
        !!hint && <SecondaryText style={styles.helper}>{hint}</SecondaryText>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  outline: {borderRadius: radius.control},
  helper: {marginTop: spacing.xs, marginHorizontal: spacing.lg},
});

export default TextField;

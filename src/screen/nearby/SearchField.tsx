import {StyleSheet, View} from 'react-native';
import {Glyph} from '../../component/Glyph';
import {GlyphButton} from '../../component/GlyphButton';
import {useText} from '../../component/LanguageProvider';
import {TextField} from '../../component/TextField';
import {space} from '../../constant';

interface SearchFieldProps {
  value: string;
  onChange: (value: string) => void;
}

const LONGEST_QUERY = 100;

export function SearchField({value, onChange}: SearchFieldProps) {
  const text = useText().nearby;
  return (
    <View style={styles.field}>
      <TextField
        aria-label={text.search}
        placeholder={text.search}
        value={value}
        onChangeText={onChange}
        maxLength={LONGEST_QUERY}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        style={styles.input}
      />
      <View style={styles.lens}>
        <Glyph name="search" tone="muted" />
      </View>
      {value !== '' && (
        <GlyphButton
          glyph="close"
          label={text.clearSearch}
          tone="muted"
          onPress={() => onChange('')}
          style={styles.clear}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: {
    justifyContent: 'center',
    marginHorizontal: space.page,
    marginBottom: space.md,
  },
  input: {paddingHorizontal: 48},
  lens: {position: 'absolute', left: space.lg, pointerEvents: 'none'},
  clear: {position: 'absolute', right: space.xs},
});

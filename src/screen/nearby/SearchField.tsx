import {StyleSheet} from 'react-native';
import {Card} from '../../component/Card';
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
    <Card style={styles.field}>
      <Glyph name="search" tone="muted" />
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
      {value !== '' && (
        <GlyphButton
          glyph="close"
          label={text.clearSearch}
          tone="muted"
          onPress={() => onChange('')}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    marginHorizontal: space.page,
    marginBottom: space.md,
    padding: 0,
    paddingLeft: space.lg,
  },
  input: {flex: 1, minWidth: 0},
});

import {useRef, useState} from 'react';
import {Platform, type TextInput} from 'react-native';
import {AppText} from '../../component/AppText';
import {Dialog} from '../../component/Dialog';
import {FieldError} from '../../component/FieldError';
import {useText} from '../../component/LanguageProvider';
import {TextField} from '../../component/TextField';
import {labelRefusal, tidyLabel, type SavedStation} from '../../core/saved';
import {savedRenamed, useAppDispatch} from '../../redux';

interface RenameDialogProps {
  saved: SavedStation;
  onClose: () => void;
}

// Android opens the keyboard only once the dialog's own window has focus.
const FOCUSES_LATE = Platform.OS === 'android';
const WINDOW_FOCUS_MS = 100;

export function RenameDialog({saved, onClose}: RenameDialogProps) {
  const text = useText().saved;
  const dispatch = useAppDispatch();
  const field = useRef<TextInput>(null);
  const [typed, setTyped] = useState(saved.label);
  const [wasRefused, setWasRefused] = useState(false);
  const label = tidyLabel(typed);
  const refusal = labelRefusal(label);

  function submit() {
    if (refusal) {
      setWasRefused(true);
    } else {
      dispatch(savedRenamed({id: saved.id, label}));
      onClose();
    }
  }

  return (
    <Dialog
      title={text.renameTitle}
      confirm={{kind: 'main', label: text.confirmRename, onPress: submit}}
      onShow={() =>
        FOCUSES_LATE &&
        setTimeout(() => field.current?.focus(), WINDOW_FOCUS_MS)
      }
      onCancel={onClose}>
      <AppText tone="muted">{text.labelFor(saved.stationName)}</AppText>
      <TextField
        ref={field}
        aria-label={text.labelFor(saved.stationName)}
        value={typed}
        onChangeText={setTyped}
        onSubmitEditing={submit}
        submitBehavior="submit"
        enterKeyHint="done"
        autoFocus={!FOCUSES_LATE}
        selectTextOnFocus
      />
      {/* An emptied field is usually about to be typed in. */}
      {refusal && (wasRefused || refusal === 'tooLong') && (
        <FieldError message={text.refusal[refusal]} />
      )}
    </Dialog>
  );
}

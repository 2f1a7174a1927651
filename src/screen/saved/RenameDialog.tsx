import {useState} from 'react';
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

export function RenameDialog({saved, onClose}: RenameDialogProps) {
  const text = useText().saved;
  const dispatch = useAppDispatch();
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
      onCancel={onClose}>
      <AppText tone="muted">{text.labelFor(saved.stationName)}</AppText>
      <TextField
        aria-label={text.labelFor(saved.stationName)}
        value={typed}
        onChangeText={setTyped}
        onSubmitEditing={submit}
        submitBehavior="submit"
        enterKeyHint="done"
        autoFocus
        selectTextOnFocus
      />
      {/* An emptied field is usually about to be typed in. */}
      {refusal && (wasRefused || refusal === 'tooLong') && (
        <FieldError message={text.refusal[refusal]} />
      )}
    </Dialog>
  );
}

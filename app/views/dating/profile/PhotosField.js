import { DATING_LIMITS } from '@pinfolk/common/schemas/dating';
import { useState } from 'react';
import { View } from 'react-native';
import { useDialog } from '../../../components/contexts/DialogContext';
import { themedStyles } from '../../../components/contexts/ThemeContext';
import { FieldFrame } from '../../../components/form/FieldFrame';
import { Icon } from '../../../components/Icon';
import { Notice } from '../../../components/Notice';
import { Spinner } from '../../../components/Spinner';
import { Touchable } from '../../../components/Touchable';
import { corner } from '../../../constants/theme';
import { createPhotoGrid } from './photoGrid';
import { PhotoTile } from './PhotoTile';
import { usePhotoList } from './usePhotoList';

const CELL_INDEXES = Array.from({ length: DATING_LIMITS.photoCount }, (_, index) => index);

export function PhotosField({ form }) {
  const styles = useStyles();
  const dialog = useDialog();
  const { photos, error, addPhoto, movePhoto, removePhoto } = usePhotoList(form);
  const [gridWidth, setGridWidth] = useState(0);
  const grid = createPhotoGrid(gridWidth);

  /** Offers every reordering without a drag, and removal. */
  async function openPhotoMenu(photo, index) {
    const options = [
      index > 0 && { label: 'Make main photo', value: () => movePhoto(photo, 0) },
      index > 1 && { label: 'Move earlier', value: () => movePhoto(photo, index - 1) },
      index < photos.length - 1 && { label: 'Move later', value: () => movePhoto(photo, index + 1) },
      { label: 'Remove', kind: 'softDanger', value: () => removePhoto(photo) },
    ];
    const runAction = await dialog.choose({ title: `Photo ${index + 1}`, options: options.filter(Boolean) });
    runAction?.();
  }

  return (
    <>
      <FieldFrame hint={`Add 1 to ${DATING_LIMITS.photoCount} photos. Hold and drag to reorder them.`} error={error}>
        <View role="group" aria-label="Your photos" onLayout={(event) => setGridWidth(event.nativeEvent.layout.width)}>
          {gridWidth > 0 && (
            <View style={{ height: grid.height }}>
              {CELL_INDEXES.map((index) => (
                <View key={index} style={[styles.cell, styles.emptyCell, grid.getCellFrame(index)]} />
              ))}
              {photos.map((photo, index) => (
                <PhotoTile
                  key={photo.id}
                  url={photo.url}
                  index={index}
                  frame={grid.getCellFrame(index)}
                  onPress={() => openPhotoMenu(photo, index)}
                  onDrop={(drag) => movePhoto(photo, grid.getDropIndex(index, drag))}
                />
              ))}
              {photos.length < DATING_LIMITS.photoCount && (
                <Touchable
                  sends
                  label="Add photo"
                  onPress={addPhoto}
                  style={[styles.cell, styles.addCell, grid.getCellFrame(photos.length)]}
                >
                  {({ busy }) => (busy ? <Spinner /> : <Icon name="add" size={32} tone="accentText" />)}
                </Touchable>
              )}
            </View>
          )}
        </View>
      </FieldFrame>
      <Notice icon="eye-off">
        To keep dating apart from the map, choose photos that you do not use on your map profile.
      </Notice>
    </>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  cell: { position: 'absolute', borderRadius: corner.md },
  emptyCell: { backgroundColor: colors.line, opacity: 0.6 },
  addCell: {
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1.5,
    borderStyle: 'dashed',
    borderColor: colors.accentText,
    backgroundColor: colors.accentSoft,
  },
}));

import { createStyles } from '../../store/palette';
import { radii, spacing } from '../../theme';

/** Stored photos and uploads share one layout, so a row keeps its shape when its upload ends. */
export const usePhotoRowStyles = createStyles((colors) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.md },
  thumbnail: {
    width: 96,
    height: 88,
    borderRadius: radii.button,
    backgroundColor: colors.surfaceRaised,
  },
  content: { flex: 1 },
}));

// It tells the sheet which field has the keyboard, so that the sheet rises above it.
export { BottomSheetTextInput as SheetInput } from '@gorhom/bottom-sheet';

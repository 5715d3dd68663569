export async function shareGuestList(_ctx, _aId, _bId) {
  return false;
}

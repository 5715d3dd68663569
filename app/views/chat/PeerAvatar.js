import { getFacePhotoUrl } from '@pinfolk/common/faces';
import { Avatar } from '../../components/Avatar';

/** The avatar of a map face or a dating face. A dating face has no handle, so its id seeds the fallback glyph. */
export function PeerAvatar({ peer, size }) {
  return <Avatar handle={peer.handle ?? peer.id} photoUrl={getFacePhotoUrl(peer)} size={size} />;
}

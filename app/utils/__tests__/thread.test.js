import { addMessages, applyReceipt, getCatchUpSeq, getLastUnreadSeq, hasGap } from '../thread';

const createPeerMessages = (...seqs) => seqs.map((seq) => ({ seq, mine: false }));

describe('addMessages', () => {
  test('sorts by seq and drops duplicates', () => {
    const thread = addMessages({ messages: createPeerMessages(1, 5) }, createPeerMessages(2, 3, 4, 5));
    expect(thread.messages).toEqual(createPeerMessages(1, 2, 3, 4, 5));
  });

  test('keeps a receipt that a stale copy lacks', () => {
    const thread = addMessages({ messages: [{ seq: 1, readAt: 'noon' }] }, [{ seq: 1 }]);
    expect(thread.messages).toEqual([{ seq: 1, readAt: 'noon' }]);
  });
});

describe('getCatchUpSeq', () => {
  test('returns the seq before the first gap', () => {
    expect(getCatchUpSeq({ messages: createPeerMessages(1, 5) })).toBe(1);
  });

  test('returns 0 when the first messages were missed', () => {
    expect(getCatchUpSeq({ messages: createPeerMessages(3) })).toBe(0);
  });

  test("includes the member's last message until it is read", () => {
    expect(getCatchUpSeq({ messages: [{ seq: 1 }, { seq: 2, mine: true }, { seq: 3 }] })).toBe(1);
  });
});

test('hasGap ignores older pages that are not loaded', () => {
  expect(hasGap({ messages: createPeerMessages(101, 102), olderCursor: 'cursor' })).toBe(false);
});

test('getLastUnreadSeq stops at a gap', () => {
  expect(getLastUnreadSeq({ messages: createPeerMessages(1, 5) })).toBe(1);
});

test("applyReceipt marks only the member's own messages up to seq", () => {
  const messages = [{ seq: 1 }, { seq: 2, mine: true }, { seq: 3, mine: true }];
  const thread = applyReceipt({ messages }, { field: 'readAt', seq: 2, timestamp: 'noon' });
  expect(thread.messages.map((message) => message.readAt)).toEqual([undefined, 'noon', undefined]);
});

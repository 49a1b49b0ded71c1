import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import fc from 'fast-check';
import { applyNews, EMPTY_CHAT } from '../../rules/chat/kept.js';
import { CHAT_LIMITS } from '../../rules/chat/limits.js';
import { NO_CONTENT, presentMessages, previewOf, quoteOf } from '../../rules/chat/messages.js';
import { draftReport, judgesOf, shouldHide } from '../../rules/chat/moderation.js';
import { blocksWithQueued, markWithQueued, messagesWithQueued } from '../../rules/chat/queued.js';
import { unreadIn, updateStretch } from '../../rules/chat/stretch.js';
import { mentionBeingTyped, mentionIdsIn, textParts } from '../../rules/chat/textParts.js';

const holds = (...parts) => fc.assert(fc.property(...parts), { seed: 6, numRuns: 200 });

const message = (position, values) => ({
  ...NO_CONTENT,
  ...{ id: `m${position}`, roomId: 'room', authorId: 'ann', state: 'visible' },
  ...{ position, revision: position, ...values },
});

const PEOPLE = ['Ann Lee', 'Ann Leeson', 'Zoë Park', 'Bo', ''].map((displayName) => ({
  userId: displayName,
  displayName,
}));

describe('the words of a message', () => {
  const urlsIn = (text) => textParts(text, []).flatMap(({ url }) => url ?? []);

  it('links web addresses without the punctuation around them, and nothing else', () => {
    assert.deepEqual(urlsIn('See (https://a.example/x), then www.b.example/Tosca_(opera).'), [
      'https://a.example/x',
      'https://www.b.example/Tosca_(opera)',
    ]);
    assert.deepEqual(urlsIn('javascript:go() intent://x awww.nice www... http://. LX 4.5'), []);
  });

  it('mentions by full name, or by a first name that nobody shares', () => {
    assert.deepEqual(mentionIdsIn('@ann leeson, @Zoë! (@Bo)', PEOPLE), [
      'Ann Leeson',
      'Zoë Park',
      'Bo',
    ]);
    assert.deepEqual(mentionIdsIn('@Ann @Bob me@Bo.example https://a.example/@Bo @', PEOPLE), []);
  });

  it('offers names for what is typed before the caret', () => {
    const offered = (text, caret = text.length) =>
      mentionBeingTyped(text, caret, PEOPLE).matches.map(({ userId }) => userId);
    assert.deepEqual(offered('Hi @zoe'), ['Zoë Park']);
    assert.deepEqual(offered('@lee is late', 4), ['Ann Lee', 'Ann Leeson']);
    assert.deepEqual([offered('me@'), offered('@ 7'), offered('@Ann Lee ')], [[], [], []]);
  });

  it('loses no character when split, and links only to the web', () => {
    const piece = fc.oneof(
      fc.constantFrom('@', '@Ann Lee', '@Bo', 'www.', 'https://', ' ', '.', ')', 'İ'),
      fc.string({ unit: 'grapheme', maxLength: 3 })
    );
    holds(fc.array(piece), (pieces) => {
      const parts = textParts(pieces.join(''), PEOPLE);
      assert.equal(parts.map(({ text }) => text).join(''), pieces.join(''));
      assert.ok(parts.every(({ url }) => !url || /^https?:\/\//i.test(url)));
    });
  });

  it('previews on one line without cutting a character in half', () => {
    assert.equal(previewOf({ text: `a\n\n${'🎭'.repeat(200)}` }), `a ${'🎭'.repeat(78)}…`);
    assert.equal(previewOf({ text: '', fileId: 'file' }), 'Photo');
  });
});

describe('what a reader gets', () => {
  it('holds the words and photo of exactly the visible, unblocked messages', () => {
    const plan = fc.record({
      authorId: fc.constantFrom('ann', 'blocked'),
      state: fc.constantFrom('visible', 'visible', 'hidden', 'removed', 'deleted'),
    });
    holds(fc.array(plan), (plans) => {
      const reactions = [{ userId: 'blocked', reaction: 'like' }];
      const plain = plans.map((values, at) =>
        message(at, { ...values, reactions, text: `<${at}>`, fileId: `<${at}>` })
      );
      const quoting = plain.map((own, at) => ({ ...own, quote: quoteOf(plain.at(at - 1)) }));
      const sent = JSON.stringify(presentMessages(quoting, ['blocked']));
      assert.ok(!sent.includes('blocked'));
      for (const { text, state, authorId } of plain)
        assert.equal(sent.includes(text), state === 'visible' && authorId === 'ann');
    });
  });
});

describe('what a device keeps', () => {
  it('ends the same whatever the order or repetition of frames', () => {
    const sent = Array.from({ length: 120 }, (_, index) => message(index + 1));
    const edits = [5, 60, 120].map((position) => message(position, { revision: 200 + position }));
    const frames = [...sent, ...edits, ...sent.slice(50, 70)];
    const expected = sent
      .map((first) => edits.find(({ id }) => id === first.id) ?? first)
      .slice(-CHAT_LIMITS.keptPerRoom);
    holds(fc.shuffledSubarray(frames, { minLength: frames.length }), (heard) => {
      const chat = heard.reduce((kept, one) => applyNews(kept, { messages: [one] }), EMPTY_CHAT);
      assert.deepEqual(chat.stretches.room, {
        messages: expected,
        hasOlder: true,
        hasNewer: false,
      });
    });
  });

  it('leaves no gap in a stretch from the middle of the history', () => {
    const middle = { messages: [message(10), message(11)], hasOlder: true, hasNewer: true };
    assert.equal(updateStretch(middle, [message(3), message(40)]), middle);
  });

  it("counts as unread only others' visible messages past the mark", () => {
    const messages = [
      message(1),
      message(2, { authorId: 'me' }),
      message(3, { state: 'hidden' }),
      message(4),
    ];
    assert.deepEqual(unreadIn(messages, { userId: 'me', readPosition: 1 }), [messages[3]]);
  });

  it('keeps a refused edit in sight when its message is withdrawn or far back', () => {
    const entries = ['m1', 'long ago'].map((messageId) => ({
      frame: { type: 'edit-message', messageId, text: `Instead of ${messageId}` },
      isRefused: true,
    }));
    const removed = message(1, { state: 'removed' });
    const [first, ...unsent] = messagesWithQueued({ messages: [removed] }, entries, 'me');
    assert.equal(first, removed);
    assert.deepEqual(
      unsent.map(({ text, queued }) => [text, queued]),
      entries.map((entry) => [entry.frame.text, entry])
    );
  });

  it('shows queued frames at once, and a confirmed message only once', () => {
    const entries = [
      { type: 'message', id: 'm1', text: 'Confirmed meanwhile' },
      { type: 'react', messageId: 'm1', reaction: 'like', isOn: true },
      { type: 'edit-message', messageId: 'm2', text: 'Hidden meanwhile' },
      { type: 'message', id: 'new', text: 'Yes', replyToId: 'm1' },
      { type: 'mute', isMuted: true },
      { type: 'read', readPosition: 1 },
      { type: 'unblock', blockedId: 'bo' },
    ].map((frame) => ({ frame }));
    const messages = [message(1, { text: 'Ready?' }), message(2, { state: 'hidden' })];
    const shown = messagesWithQueued({ messages }, entries, 'me');
    assert.deepEqual(
      shown.map(({ text }) => text),
      ['Ready?', '', 'Yes']
    );
    assert.deepEqual([shown[0].reactions.length, shown[2].quote.text], [1, 'Ready?']);
    assert.deepEqual(markWithQueued({ readPosition: 2 }, entries), {
      readPosition: 2,
      isMuted: true,
    });
    assert.deepEqual(blocksWithQueued([{ blockedId: 'bo' }], entries), []);
  });
});

describe('moderation rules', () => {
  it('hides just when three different people who were not overruled have reported', () => {
    const reporters = fc.array(fc.constantFrom('a', 'b', 'c', 'd', 'e'));
    holds(reporters, reporters, (overruled, later) => {
      const edited = message(1, { text: 'After' });
      const reports = overruled.map((reporterId) => ({
        reporterId,
        status: 'dismissed',
        text: 'Before',
      }));
      for (const reporterId of later) {
        const draft = draftReport(edited, reports, { reporterId });
        if (draft) reports.push(draft);
      }
      const fresh = new Set(later.filter((id) => !overruled.includes(id)));
      assert.equal(shouldHide(edited, reports), fresh.size >= 3);
    });
  });

  it('lets an admin judge themselves only when no other admin is active', () => {
    const admin = (userId, status) => ({ userId, status, role: 'admin' });
    assert.deepEqual(judgesOf('a', [admin('a', 'active'), admin('b', 'active')]), ['b']);
    assert.deepEqual(judgesOf('a', [admin('a', 'active'), admin('b', 'invited')]), ['a']);
  });
});

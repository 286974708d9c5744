/** A teacher's notifications on the server, two to a page. */
export function notificationInbox() {
  const stored = [];
  return {
    add(kind, title = 'Un aviso', targetId = null) {
      stored.push({ id: String(stored.length + 1), kind, title, targetId });
    },
    answer({ params: { after, cursor, limit } }) {
      if (after === undefined)
        return { items: stored.slice(-limit).reverse(), nextCursor: null };
      const from = Number(cursor ?? after);
      return {
        items: stored.slice(from, from + 2),
        nextCursor: stored.length > from + 2 ? String(from + 2) : null,
      };
    },
  };
}

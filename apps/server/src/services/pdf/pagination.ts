import type { Content, ContentStack, ContentText, TDocumentDefinitions } from 'pdfmake/interfaces';

/** The `id` of the block that holds the signatures. */
export const SIGNATURES_ID = 'signatures';

/** A heading stays with its text, and the signatures with the short block before them, such as a declaration. */
function shouldKeepWithNext(block: Content, next: Content | undefined): boolean {
  if (next === undefined) return false;
  if ((block as ContentText).style === 'heading') return true;
  return (next as { id?: string }).id === SIGNATURES_ID && (block as ContentStack).unbreakable === true;
}

/** Moves a top-level block to the next page when the block that it introduces starts there. */
export function paginate(blocks: Content[]): Pick<TDocumentDefinitions, 'content' | 'pageBreakBefore'> {
  const getId = (index: number): string => `block-${index}`;
  const nextIds = new Map(
    blocks.flatMap((block, index) =>
      shouldKeepWithNext(block, blocks[index + 1]) ? [[getId(index), getId(index + 1)]] : [],
    ),
  );
  // Given a callback, pdfmake indexes every node of the document by page.
  if (nextIds.size === 0) return { content: blocks };
  return {
    content: blocks.map((block, index) => ({ id: getId(index), stack: [block] })),
    pageBreakBefore({ id = '' }, { getFollowingNodesOnPage }) {
      const nextId = nextIds.get(id);
      return nextId !== undefined && !getFollowingNodesOnPage().some((node) => node.id === nextId);
    },
  };
}

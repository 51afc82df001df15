/** Makes a `Sortable.Grid` a vertical list whose rows are dragged by a `Sortable.Handle`. */
export const SORTABLE_LIST_PROPS = {
  customHandle: true,
  overDrag: 'vertical',
  dragActivationDelay: 0,
  enableActiveItemSnap: false,
  activeItemScale: 1.02,
  itemEntering: null,
  itemExiting: null,
  itemsLayoutTransitionMode: 'reorder',
  autoScrollMaxOverscroll: 0,
} as const;

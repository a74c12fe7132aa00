export interface CardFace {
  name: string;
  manaCost?: string;
  typeLine?: string;
  oracleText?: string;
  power?: string;
  toughness?: string;
  loyalty?: string;
  defense?: string;
  imageSmall?: string;
  imageNormal?: string;
  imageArtCrop?: string;
  artist?: string;
}

export interface RelatedCard {
  id: string;
  name: string;
  typeLine?: string;
}

export interface Card {
  id: string;
  name: string;
  /** At least one. Where faces share a picture, the first has it. */
  faces: CardFace[];
  legalities: Record<string, string>;
  related: RelatedCard[];
}

export interface Ruling {
  publishedAt: string;
  source: string;
  comment: string;
}

export interface ResultPage {
  cards: Card[];
  /** Passed back to `search`, it gets the next page. */
  next?: string;
  /** The parts of the query that were ignored. */
  warnings: string[];
}

export interface RecentSearch {
  query: string;
  at: number;
}

/** Each call rejects with a `CardError`. A call whose signal aborts before its turn is never sent. */
export interface CardSource {
  suggest(text: string, signal?: AbortSignal): Promise<string[]>;
  search(
    query: string,
    page?: string,
    signal?: AbortSignal,
  ): Promise<ResultPage>;
  named(fuzzyName: string, signal?: AbortSignal): Promise<Card>;
  /** The card with just this name, or none. */
  exactly(name: string, signal?: AbortSignal): Promise<Card[]>;
  byId(id: string, signal?: AbortSignal): Promise<Card>;
  rulings(id: string, signal?: AbortSignal): Promise<Ruling[]>;
}

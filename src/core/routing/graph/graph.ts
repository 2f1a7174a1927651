import type {PackPart} from '../../pack';
import {createRecentCache} from '../../recentCache';
import type {TravelMode} from '../router';
import {pieceName, type PieceFile, type StreetIndex} from './format';
import {Grid} from './grid';
import {decodePiece, type Piece} from './piece';

/** About 8 MB of the densest pieces. A search holds its own until it ends. */
const MOST_PIECES_KEPT = 64;

/** One mode's streets, read piece by piece. The last used are kept. */
export class Graph {
  readonly grid: Grid;
  /** The networks in each cell's piece. */
  readonly networks: number[][];
  private readonly part: PackPart<StreetIndex>;
  private readonly mode: TravelMode;
  private readonly kept = createRecentCache<number, Piece>(MOST_PIECES_KEPT);

  constructor(part: PackPart<StreetIndex>, mode: TravelMode) {
    this.grid = new Grid(part.index.bounds, mode);
    this.networks = part.index.networks[mode];
    this.part = part;
    this.mode = mode;
  }

  piece(cell: number): Promise<Piece> {
    return this.kept.get(cell, async () => {
      const file = await this.part.read(pieceName(this.mode, cell));
      return decodePiece(cell, file as PieceFile);
    });
  }
}

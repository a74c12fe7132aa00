import {ModelTable} from './modelTable';

/** As text, in any order of keys and without what is off or 0. */
export const spell = value =>
  typeof value === 'object'
    ? `{${Object.keys(value)
        .filter(key => value[key])
        .sort()
        .map(key => `${key}: ${spell(value[key])}`)}}`
    : String(value);

const same = (one, other) => spell(one) === spell(other);

/**
 * A game kept on a score sheet, in pencil. A correction writes over its line,
 * Undo rubs one out, and the table is always worked out again from the top.
 */
export class Model {
  lines = [];
  done = [];
  undone = [];
  runs = {};

  constructor(count, startingLife) {
    this.ids = Array.from({length: count}, (_, seat) => `p${seat + 1}`);
    this.startingLife = startingLife;
  }

  /** The game as it should have been entered. */
  get moves() {
    return this.lines.map(line => line.move).filter(Boolean);
  }

  get table() {
    return this.moves.reduce(
      (table, move) => table.apply(move),
      new ModelTable(this.ids, this.startingLife),
    );
  }

  isCorrectable(index) {
    const isEntered = this.done.some(({line}) => line === this.lines[index]);
    const since = this.lines.slice(index);
    return isEntered && !since.some(({move}) => move?.type === 'reset');
  }

  get canRedo() {
    return this.undone.at(-1)?.depth === this.done.length;
  }

  whomItChanges(move) {
    const [before, after] = [this.table, this.table.apply(move)];
    return this.ids.filter(id => !same(before.values(id), after.values(id)));
  }

  overwrite(line, move) {
    this.done.push({line, was: line.move, move, depth: this.done.length});
    line.move = move;
  }

  write(move) {
    const changed = move.type === 'reset' ? this.ids : this.whomItChanges(move);
    if (changed.length === 0) {
      return {changed};
    }
    for (const [id, run] of Object.entries(this.runs)) {
      if ([id, ...run.changed].some(who => changed.includes(who))) {
        delete this.runs[id];
      }
    }
    const line = {};
    this.lines.push(line);
    this.overwrite(line, move);
    return {line, changed};
  }

  step(gauge, by, time, patience = 1500) {
    const {lifelink, infect} = this.table.commander(gauge).keywords;
    const kind =
      gauge.type === 'commander'
        ? {...gauge, stepped: true, lifelink, infect}
        : {...gauge, mode: 'add'};
    let amount =
      this.table.apply({...kind, amount: by}).read(gauge) -
      this.table.read(gauge);
    if (amount === 0) {
      return;
    }
    const run = this.runs[gauge.playerId];
    if (run && same(run.kind, kind) && time - run.time <= patience) {
      this.lines = this.lines.filter(line => line !== run.line);
      this.done = this.done.filter(({line}) => line !== run.line);
      amount += run.amount;
    }
    const written = this.write({...kind, amount});
    this.runs[gauge.playerId] = {...written, kind, amount, time};
  }

  correct(index, change) {
    if (this.isCorrectable(index) && !same(this.lines[index].move, change)) {
      this.overwrite(this.lines[index], change);
      this.runs = {};
    }
  }

  undo() {
    if (this.done.length > 0) {
      this.undone = this.canRedo ? this.undone : [];
      const stroke = this.done.pop();
      stroke.line.move = stroke.was;
      this.undone.push({...stroke, depth: this.done.length});
      this.runs = {};
    }
  }

  redo() {
    if (this.canRedo) {
      const {line, move} = this.undone.pop();
      this.overwrite(line, move);
      this.runs = {};
    }
  }

  play(action, time) {
    const {type, gauge, by} = action;
    if (type === 'step') {
      this.step(gauge, by, time);
    } else if (type === 'takeBack') {
      this.step(gauge, -by, time, Infinity);
    } else if (type === 'undo' || type === 'redo') {
      this[type]();
    } else if (type === 'keywords') {
      this.lines.push({move: action});
    } else if (type !== 'dice') {
      this.write(action);
    }
  }
}

/** The rules again, done the naive way: a copy of the table for each Undo, and no log. */
export class Model {
  constructor(count, startingLife) {
    this.fresh = () =>
      Array.from({length: count}, () => ({
        life: startingLife,
        poison: 0,
        experience: 0,
        storm: 0,
        conceded: false,
        cantLose: false,
      }));
    this.players = this.fresh();
    this.past = [];
    this.future = [];
    this.runs = {};
  }

  out(seat) {
    const player = this.players[seat];
    const worst = Math.max(
      0,
      ...Object.keys(player)
        .filter(key => key.includes('/'))
        .map(key => player[key]),
    );
    const reasons = {
      conceded: player.conceded,
      commander: !player.cantLose && worst > 20,
      poison: !player.cantLose && player.poison > 9,
      life: !player.cantLose && player.life < 1,
    };
    return Object.keys(reasons).find(reason => reasons[reason]);
  }

  /** Puts some players in place, and returns the ones they replaced. */
  swap(players) {
    const replaced = {};
    for (const seat of Object.keys(players)) {
      replaced[seat] = this.players[seat];
      this.players[seat] = players[seat];
      delete this.runs[seat];
    }
    return replaced;
  }

  change(players) {
    const entry = {players: this.swap(players)};
    this.past.push(entry);
    return entry;
  }

  moved(seat, field, by) {
    const player = this.players[seat];
    const was = player[field] ?? 0;
    const real = field === 'life' ? by : Math.max(by, -was);
    const life = player.life - (field.includes('/') ? real : 0);
    return real ? {...player, life, [field]: was + real} : undefined;
  }

  add(seat, field, by) {
    const player = this.moved(seat, field, by);
    return player && this.change({[seat]: player});
  }

  step(seat, field, by, time) {
    const player = this.moved(seat, field, by);
    if (!player) {
      return;
    }
    const run = this.runs[seat];
    if (run?.entry && run.field === field && time - run.time <= 1500) {
      this.past = this.past.filter(entry => entry !== run.entry);
      this.swap(run.entry.players);
    }
    const entry = this.add(
      seat,
      field,
      player[field] - (this.players[seat][field] ?? 0),
    );
    this.runs[seat] = {field, time, entry};
  }

  flag(seat, name, on) {
    if (this.players[seat][name] !== on) {
      this.change({[seat]: {...this.players[seat], [name]: on}});
    }
  }

  spread(seat, amount, gains) {
    const victims = [...this.players.keys()].filter(
      other => other !== seat && !this.out(other),
    );
    if (victims.length > 0) {
      this.change({
        ...Object.fromEntries(
          victims.map(other => [other, this.moved(other, 'life', -amount)]),
        ),
        ...(gains && {
          [seat]: this.moved(seat, 'life', amount * victims.length),
        }),
      });
    }
  }

  reset() {
    this.change({...this.fresh()});
  }

  get canRedo() {
    return this.future.at(-1)?.depth === this.past.length;
  }

  undo() {
    if (this.past.length > 0) {
      this.future = this.canRedo ? this.future : [];
      this.future.push({
        players: this.swap(this.past.pop().players),
        depth: this.past.length,
      });
      this.runs = {};
    }
  }

  redo() {
    if (this.canRedo) {
      this.change(this.future.pop().players);
      this.runs = {};
    }
  }
}

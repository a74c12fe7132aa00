const cellName = ({sourcePlayerId, commanderIndex}) =>
  `${sourcePlayerId}/${commanderIndex}`;

/**
 * The rules again, as if played with beads: damage is dealt a point at a time,
 * and each point in a cell remembers how to give back what it did.
 */
export class ModelTable {
  constructor(ids, startingLife) {
    Object.assign(this, {ids, startingLife, turn: 0});
    this.clear();
  }

  clear() {
    this.players = {};
    this.commanders = {};
    for (const id of this.ids) {
      this.players[id] = {
        life: this.startingLife,
        poison: 0,
        experience: 0,
        storm: 0,
        conceded: false,
        cantLose: false,
        cells: {},
      };
    }
    this.outSince = {};
  }

  commander(commander) {
    return (this.commanders[cellName(commander)] ??= {keywords: {}});
  }

  points(cell) {
    return (this.players[cell.playerId].cells[cellName(cell)] ??= []);
  }

  read(gauge) {
    return gauge.type === 'commander'
      ? this.points(gauge).length
      : this.players[gauge.playerId][gauge.type];
  }

  values(id) {
    const {cells, ...values} = this.players[id];
    Object.keys(cells).forEach(name => (values[name] = cells[name].length));
    return values;
  }

  out(id) {
    const {conceded, cantLose, cells, poison, life} = this.players[id];
    const reasons = {
      conceded,
      commander: !cantLose && Object.values(cells).some(cell => cell[20]),
      poison: !cantLose && poison > 9,
      life: !cantLose && life < 1,
    };
    return Object.keys(reasons).find(reason => reasons[reason]);
  }

  /** One more than the number of players who did better. */
  place(id) {
    const lasted = who => this.outSince[who] ?? Infinity;
    return 1 + this.ids.filter(other => lasted(other) > lasted(id)).length;
  }

  bump(id, field, by) {
    const sum = this.players[id][field] + by;
    this.players[id][field] = field === 'life' || sum > 0 ? sum : 0;
  }

  hit(hit) {
    const {playerId, controllerId = hit.sourcePlayerId, amount} = hit;
    const points = this.points(hit);
    for (let dealt = 0; dealt < amount; dealt++) {
      const did = [];
      if (hit.infect) {
        did.push([playerId, 'poison', 1]);
      } else if (!hit.noLifeLoss) {
        did.push([playerId, 'life', -1]);
      }
      if (hit.lifelink && controllerId !== playerId) {
        did.push([controllerId, 'life', 1]);
      }
      if (hit.toxic && dealt === 0) {
        did.push([playerId, 'poison', hit.toxic]);
      }
      did.forEach(([id, field, by]) => this.bump(id, field, by));
      points.push(did);
    }
    for (let taken = 0; taken > amount; taken--) {
      points.pop()?.forEach(([id, field, by]) => this.bump(id, field, -by));
    }
  }

  apply(move) {
    const {type, playerId, amount} = move;
    const player = this.players[playerId];
    if (type === 'reset') {
      this.clear();
    } else if (type === 'keywords') {
      this.commander(move).keywords = move.keywords;
    } else if (type === 'commander') {
      this.hit(move);
      if (amount > 0 && !move.stepped) {
        this.commander(move).mark = amount;
      }
    } else if (move.victimIds) {
      for (const id of move.victimIds) {
        this.bump(id, 'life', -amount);
        player.life += move.gain === 'total' ? amount : 0;
      }
      player.life += move.gain === 'thatMuch' ? amount : 0;
    } else if (type === 'double') {
      player.life += player.life;
    } else if (type === 'halve') {
      // Half of a life total below 0 is 0 (CR 107.1b).
      player.life = player.life > 0 ? Math.floor(player.life / 2) : player.life;
    } else if (type === 'swap') {
      const other = this.players[move.otherPlayerId];
      [player.life, other.life] = [other.life, player.life];
    } else if (move.mode === 'set') {
      this.bump(playerId, type, amount - player[type]);
    } else if (move.mode === 'add') {
      this.bump(playerId, type, amount);
    } else {
      player[type] = move.on;
    }
    this.turn++;
    for (const id of this.ids) {
      this.outSince[id] = this.out(id) && (this.outSince[id] ?? this.turn);
    }
    return this;
  }
}

import type {Engine} from '../engine';
import type {Fabric} from '../fabric';
import type {View} from '../views';

const KEYBOARD_SHARE = 0.4;

/** Focus, and the keyboard that comes with it. */
export class Keyboard {
  focused?: View;
  private edits = 0;
  private autoFocused = new WeakSet<View>();

  constructor(
    private engine: Engine,
    private fabric: Fabric,
  ) {
    fabric.commands.focus = field => this.focus(field);
    fabric.commands.blur = field => field === this.focused && this.focus();
  }

  /** Moves the focus to a field or, with none, puts the keyboard away. */
  focus(field?: View): void {
    const {focused, fabric} = this;
    if (field === focused) {
      return;
    }
    this.focused = field;
    if (focused) {
      fabric.send(focused, 'Blur');
      fabric.send(focused, 'EndEditing', {text: focused.props.text});
    }
    if (field) {
      fabric.send(field, 'Focus');
    }
    const {window} = fabric;
    const height = field ? Math.round(window.height * KEYBOARD_SHARE) : 0;
    this.engine.emit(field ? 'keyboardDidShow' : 'keyboardDidHide', {
      endCoordinates: {
        screenX: 0,
        screenY: window.height - height,
        width: window.width,
        height,
      },
    });
  }

  /** A field that leaves the screen loses the focus, and a new one may ask for it. */
  follow(shown: View[]): void {
    const asking = shown.find(
      view => view.props.autoFocus && !this.autoFocused.has(view),
    );
    if (asking) {
      this.autoFocused.add(asking);
    }
    this.focus(asking ?? shown.find(view => view === this.focused));
  }

  private get field(): View {
    if (!this.focused) {
      throw new Error('No field has the focus');
    }
    return this.focused;
  }

  replaceText(text: string): void {
    this.fabric.send(this.field, 'Change', {text, eventCount: ++this.edits});
  }

  submit(): void {
    const {text, submitBehavior} = this.field.props;
    this.fabric.send(this.field, 'SubmitEditing', {text});
    if (submitBehavior === 'blurAndSubmit') {
      this.focus();
    }
  }
}

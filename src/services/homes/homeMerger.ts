import { ServerUnreachableError } from '@sconce/core/api';
import type { Stores } from '../../stores';
import { selectHomeContents } from '../../stores/recordsStore';
import type { HomeContents } from '../../stores/recordsStore';
import { UserFacingError } from '../../utils/errors';
import { copyHomeContents } from '../records';
import type { HomeEditor, HomeOverlap, RecordWriter } from '../records';
import type { SyncService } from '../sync';
import type { HomeAccess } from './homeAccess';

/** Merges two homes. It never deletes one that has a bridge or members, or whose copy is unsaved. */
export class HomeMerger {
  constructor(
    private readonly stores: Stores,
    private readonly editor: HomeEditor,
    private readonly writer: RecordWriter,
    private readonly sync: SyncService,
    private readonly homeAccess: HomeAccess,
  ) {}

  /** The result has the name of `overlap.target`. Calling it again after a failure is safe. */
  async mergeHomes(overlap: HomeOverlap): Promise<void> {
    await this.syncOrThrow();
    const { source, target } = await this.chooseDirection(overlap);
    const [sourceId, targetId] = [source.home.id, target.home.id];
    copyHomeContents(
      { source: this.getContents(sourceId), target: this.getContents(targetId) },
      this.editor,
      this.writer,
    );
    this.writer.writeRecord(targetId, 'homes', targetId, { name: overlap.target.home.name });

    await this.syncOrThrow();
    const unsent = this.writer.getReplica(targetId)?.unsent;
    if (!unsent || Object.keys(unsent).length > 0)
      throw new UserFacingError('The merge couldn’t be saved, so nothing was deleted.');
    this.editor.deleteHome(sourceId);
    this.stores.preferences.setState({ openHomeId: targetId });
  }

  private async chooseDirection({ source, target }: HomeOverlap): Promise<HomeOverlap> {
    if (!(await this.homeAccess.hasBridgeOrMembers(source.home.id))) return { source, target };
    if (!(await this.homeAccess.hasBridgeOrMembers(target.home.id)))
      return { source: target, target: source };
    throw new UserFacingError(
      target.isShared
        ? `Your own “${source.home.name}” has a bridge or members. Remove them in Settings first.`
        : 'Both homes have a bridge or members. In Settings, remove those of one home first.',
    );
  }

  private async syncOrThrow(): Promise<void> {
    await this.sync.syncNow();
    if (this.stores.sync.getState().status === 'unreachable') throw new ServerUnreachableError();
  }

  private getContents(homeId: string): HomeContents {
    const contents = selectHomeContents(this.stores.records.getState(), homeId);
    if (!contents) throw new UserFacingError('One of these homes is no longer on this phone.');
    return contents;
  }
}

import {type ProjectFields, projectSchema} from '../../models/project';
import {formatIsoTime} from '../../utils/time';
import type {Schemas} from '../api/types';
import type {UserContext} from '../contexts';
import {
  buildProjectRow,
  findProject,
} from '../database/repositories/projectRepository';
import {buildUpsert} from '../database/sqlBuilders';
import {assertCanChange, resolveAuthorship} from '../localWrite';

export class ProjectService {
  constructor(private readonly context: UserContext) {}

  /** Creates the project `id`, or overwrites it. */
  async saveProject(id: string, input: ProjectFields): Promise<void> {
    const {database, outbox} = this.context;
    const fields = projectSchema.parse(input);
    const stored = await findProject(database, id);
    const authorship = resolveAuthorship(this.context, stored);
    const payload: Schemas['ProjectPayloadRequest'] = {
      name: fields.name,
      centerLat: fields.center.lat,
      centerLon: fields.center.lon,
      radiusM: fields.radiusM,
      createdAt: formatIsoTime(authorship.createdAt),
    };
    const op = stored ? 'update' : 'create';
    await outbox.commit(
      [
        buildUpsert(
          'projects',
          buildProjectRow({id, ...fields, ...authorship}),
        ),
      ],
      [{entity: 'project', entityId: id, op, payload, title: fields.name}],
    );
  }

  /** The project's registrations and photos are kept. */
  async deleteProject(id: string): Promise<void> {
    const {database, outbox} = this.context;
    const project = await findProject(database, id);
    if (!project) {
      return;
    }
    assertCanChange(this.context, project);
    const title = project.name;
    await outbox.commit(
      [{sql: 'DELETE FROM projects WHERE id = ?', params: [id]}],
      [{entity: 'project', entityId: id, op: 'delete', payload: {}, title}],
    );
  }
}

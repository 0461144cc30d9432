import { useFilter } from '@/hooks/useFilter';
import { useProjects } from '@/hooks/useProjects';
import { Select } from './Fields';

/** Sets the page's `project` filter. */
export function ProjectFilter() {
  const [projectId = '', setProjectId] = useFilter('project');
  const { data: projects } = useProjects();

  return (
    <Select
      label="Project"
      hideLabel
      className="w-64"
      value={projectId}
      onChange={(event) => setProjectId(event.target.value)}
    >
      <option value="">All projects</option>
      {projects?.map((project) => (
        <option key={project.id} value={project.id}>
          {project.name}
        </option>
      ))}
    </Select>
  );
}

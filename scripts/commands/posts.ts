/** The operator's commands for posts that users have reported. */
import { listReports, removePost } from 'backend';
import type { Command } from 'commander';

import { printTable } from '../lib/output';
import { withStore } from '../lib/withStore';

async function list(): Promise<void> {
  const reports = await withStore(listReports);
  printTable(
    ['Post', 'Name', 'Author', 'Reports', 'Video'],
    reports.map((post) => [
      post.postId,
      post.recordingName,
      post.authorHandle,
      Object.entries(post.reasons)
        .map(([reason, count]) => `${count} ${reason}`)
        .join(', '),
      post.videoUrl
    ])
  );
}

async function remove(id: string): Promise<void> {
  if (!(await withStore((store) => removePost(store, id)))) {
    throw new Error(`No post has the id "${id}". See report:list.`);
  }
  console.log(`Removed ${id}.`);
}

export function addPostCommands(program: Command): void {
  program
    .command('report:list')
    .description('list the posts that users have reported')
    .action(list);
  program
    .command('post:remove <id>')
    .description('delete a post and its video')
    .action(remove);
}

"""Records of verified kit purchases."""

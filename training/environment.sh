# Source this file before any stage. It keeps each process or thread on one core, and these XLA and
# allocator settings more than halve the time of a training step.
export OMP_NUM_THREADS=1 NPROC=1
export XLA_FLAGS="--xla_cpu_multi_thread_eigen=false --xla_cpu_prefer_vector_width=512 \
--xla_cpu_experimental_ynn_fusion_type=individual_dot"
export MALLOC_MMAP_MAX_=0 MALLOC_ARENA_MAX=1
export MALLOC_TRIM_THRESHOLD_=2000000000 MALLOC_MMAP_THRESHOLD_=2000000000
